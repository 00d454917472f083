{% extends "layout.html" %}
{% set section = 'quizzes' %}
{% block title %}{{ quiz.theme }}{% endblock %}
{% block subtitle %}{{ quiz.date | date }}. This quiz has started and can no longer be changed.{% endblock %}
{% block actions %}{{ ui.pill('Ended') if quiz.settled_at else ui.pill('Live', 'positive') }}{% endblock %}
{% block content %}
<dl class="card stats">
  {{ ui.stat('Prize pool', quiz.prize_pool | number ~ ' P') }}
  {% if quiz.settled_at %}
  {{ ui.stat('Winners', quiz.winner_count | number) }}
  {{ ui.stat('Each won', quiz.prize_share | number ~ ' P') }}
  {{ ui.stat('Rolled over', quiz.unclaimed_pool | number ~ ' P') }}
  {% endif %}
</dl>
<ol class="card rows">
  {% for question in quiz.questions %}
  <li>
    <span class="tile">{{ loop.index }}</span>
    <div class="grow stack compact">
      <strong>{{ question.text }}</strong>
      <div class="actions">
        {% for option in question.options %}
        {% set text = option_letters[loop.index0] ~ ' · ' ~ option %}
        {{ ui.pill(text ~ ' ✓', 'positive') if loop.index0 == question.answer else ui.pill(text) }}
        {% endfor %}
      </div>
    </div>
  </li>
  {% endfor %}
</ol>
{% endblock %}
