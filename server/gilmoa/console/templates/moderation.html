{% extends "layout.html" %}
{% set section = 'moderation' %}
{% block title %}Moderation{% endblock %}
{% block subtitle %}Hiding takes back the points and tells the author. Unhiding restores the points.{% endblock %}
{% block content %}
{{ ui.tabs({'': 'Reported', '/posts': 'Latest posts', '/hidden/posts': 'Hidden posts', '/hidden/comments': 'Hidden comments'}, '/moderation', tab) }}
{% for content in contents %}
{% set noun = 'post' if content.topic is defined else 'comment' %}
{% set path = '/moderation/' ~ noun ~ 's/' ~ content.id %}
<article class="card stack">
  <div class="split">
    <div class="media">
      <span class="tile">{{ content.author.nickname[0] }}</span>
      <div><strong>{{ content.author.nickname }}</strong><p class="hint">{{ 'Post in ' ~ content.topic | capitalize if noun == 'post' else 'Comment' }} · {{ content.created_at | time }}</p></div>
    </div>
    <div class="actions">
      {% if reason_counts is defined %}
      {% for reason, count in reason_counts[content].most_common() %}{{ ui.pill(reason | capitalize ~ ' × ' ~ count, 'negative') }}{% endfor %}
      {% call fields.post(path ~ '/dismiss') %}<button class="secondary">Dismiss reports</button>{% endcall %}
      {% endif %}
      {% if content.is_hidden %}
      {% call fields.post(path ~ '/unhide') %}<button class="secondary">Unhide {{ noun }}</button>{% endcall %}
      {% else %}
      {% call fields.post(path ~ '/hide') %}<button class="{{ 'secondary' if tab else 'destructive' }}" name="tab" value="{{ tab }}">Hide {{ noun }}</button>{% endcall %}
      {% endif %}
    </div>
  </div>
  <p class="prose">{{ content.body }}</p>
  {% if noun == 'post' and content.photo_ids %}
  <div class="actions">
    {% for photo_id in content.photo_ids %}
    <a href="{{ root }}{{ path }}/photos/{{ photo_id }}/full"><img class="photo" src="{{ root }}{{ path }}/photos/{{ photo_id }}/thumbnail" alt="Photo {{ loop.index }}"></a>
    {% endfor %}
  </div>
  {% endif %}
</article>
{% else %}
{% if tab == '' %}{{ ui.empty_state('check', 'No open reports', 'Posts and comments that users report appear here.') }}
{% elif tab == '/posts' %}{{ ui.empty_state('moderation', 'No posts yet', 'New posts appear here, reported or not.') }}
{% else %}{{ ui.empty_state('moderation', 'Nothing is hidden', 'What you hide appears here, so you can undo it.') }}{% endif %}
{% endfor %}
{{ ui.pager(next_cursor) }}
{% endblock %}
