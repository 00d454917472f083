{% extends "layout.html" %}
{% set section = 'overview' %}
{% block title %}Overview{% endblock %}
{% block subtitle %}What needs your attention today.{% endblock %}
{% block content %}
{% macro task(icon_name, tone, title, text, path=none, action=none) %}
<li>
  <span class="tile {{ tone }}">{{ ui.icon(icon_name) }}</span>
  <div class="grow"><strong>{{ title }}</strong><p class="muted">{{ text }}</p></div>
  {% if path %}<a class="button secondary" href="{{ root }}{{ path }}">{{ action }}</a>{% endif %}
</li>
{% endmacro %}
{% set tasks %}
{% for day in overview.dates_without_quiz %}
{{ task('quizzes', 'negative', 'No quiz ' ~ ('today' if day == today else 'tomorrow'), 'Nothing is scheduled for 12:30 on ' ~ day | date ~ '.', '/quizzes/new?date=' ~ day, 'Schedule') }}
{% endfor %}
{% for supply in overview.supplies if supply.pending_count %}
{{ task('catalog', 'negative', supply.pending_count | quantity('pending redemption') ~ ' of ' ~ supply.item.title, 'A redemption that gets no code within 24 hours is refunded.', '/catalog/' ~ supply.item.id, 'Upload codes') }}
{% endfor %}
{% if overview.open_report_count %}
{{ task('moderation', 'caution', overview.open_report_count | quantity('open report'), 'Reported posts and comments stay visible until you hide them.', '/moderation', 'Review') }}
{% endif %}
{% if overview.open_ticket_count %}
{{ task('tickets', 'caution', overview.open_ticket_count | quantity('open ticket'), 'Users are waiting for a reply.', '/tickets', 'Reply') }}
{% endif %}
{% for supply in overview.supplies if supply.is_low_on_codes and not supply.pending_count %}
{{ task('catalog', 'caution', supply.item.title ~ (' is low on codes' if supply.item.stock else ' is sold out'), supply.free_code_count | quantity('free code') ~ ' for a stock of ' ~ supply.item.stock | number ~ '.', '/catalog/' ~ supply.item.id, 'Upload codes') }}
{% endfor %}
{% if not overview.has_transit_network %}
{{ task('traffic', 'caution', 'No transit network', 'Bus and subway rides are logged as car trips. On the server, run: python -m gilmoa.cli import-transit PATH') }}
{% endif %}
{% endset %}
{% if tasks | trim %}
<ul class="card rows">{{ tasks }}</ul>
{% else %}
{{ ui.empty_state('check', 'All clear', "Tomorrow's quiz is set, codes are stocked and nobody is waiting.") }}
{% endif %}
<h2>The week's quizzes</h2>
<div class="calendar">
  {% for day, quiz in overview.quiz_by_date.items() %}
  {% set label = 'Today' if day == today else day.strftime('%a ') ~ day.day %}
  {% if quiz %}
  <a class="card" href="{{ root }}/quizzes/{{ quiz.id }}"><span class="hint">{{ label }}</span><strong>{{ quiz.theme }}</strong><span class="accent">{{ quiz.prize_pool | number }} P</span></a>
  {% elif has_started(day, now=now) %}
  <div class="card vacant"><span class="hint">{{ label }}</span><span class="muted">No quiz</span></div>
  {% else %}
  <a class="card vacant" href="{{ root }}/quizzes/new?date={{ day }}"><span class="hint">{{ label }}</span><span class="accent">+ Schedule</span></a>
  {% endif %}
  {% endfor %}
</div>
{% endblock %}
