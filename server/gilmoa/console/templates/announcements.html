{% extends "layout.html" %}
{% set section = 'announcements' %}
{% block title %}Announcements{% endblock %}
{% block subtitle %}Messages in every user's inbox, in their language.{% endblock %}
{% block actions %}<a class="button" href="{{ root }}/announcements/new">Write an announcement</a>{% endblock %}
{% block content %}
{% for announcement in announcements %}
<article class="card stack">
  <div class="split">{{ ui.pill('Event news', 'primary') if announcement.kind == 'event' else ui.pill('Service notice') }}<span class="hint">{{ announcement.created_at | time }}</span></div>
  <div class="columns">
    <div><strong>{{ announcement.title_en }}</strong><p class="muted prose">{{ announcement.body_en }}</p></div>
    <div lang="ko"><strong>{{ announcement.title_ko }}</strong><p class="muted prose">{{ announcement.body_ko }}</p></div>
  </div>
</article>
{% else %}
{{ ui.empty_state('announcements', 'Nothing sent yet', 'Write an announcement to tell users about an event or maintenance.') }}
{% endfor %}
{{ ui.pager(next_cursor) }}
{% endblock %}
