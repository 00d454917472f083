{% extends "layout.html" %}
{% set section = 'quizzes' %}
{% block title %}Quizzes{% endblock %}
{% block subtitle %}One a day at 12:30 Seoul time. A quiz locks when it starts.{% endblock %}
{% block actions %}<a class="button" href="{{ root }}/quizzes/new">Schedule a quiz</a>{% endblock %}
{% block content %}
{% if quizzes %}
<div class="card table"><table>
  <thead><tr><th>Theme</th><th>Date</th><th>Status</th><th class="number">Prize pool</th><th class="number">Winners</th></tr></thead>
  <tbody>
  {% for quiz in quizzes %}
  <tr>
    <td><a href="{{ root }}/quizzes/{{ quiz.id }}">{{ quiz.theme }}</a></td>
    <td>{{ quiz.date | date }}</td>
    <td>{% if quiz.settled_at %}{{ ui.pill('Ended') }}{% elif has_started(quiz.date, now=now) %}{{ ui.pill('Live', 'positive') }}{% else %}{{ ui.pill('Scheduled', 'primary') }}{% endif %}</td>
    <td class="number">{{ quiz.prize_pool | number }} P</td>
    <td class="number">{{ quiz.winner_count | number if quiz.settled_at else '–' }}</td>
  </tr>
  {% endfor %}
  </tbody>
</table></div>
{% else %}
{{ ui.empty_state('quizzes', 'No quizzes yet', 'Schedule one by typing its questions or importing them from a spreadsheet.') }}
{% endif %}
{{ ui.pager(next_cursor) }}
{% endblock %}
