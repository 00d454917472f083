{% extends "layout.html" %}
{% set section = 'events' %}
{% block title %}Events{% endblock %}
{% block subtitle %}Goals that pay extra points. Times are Seoul time.{% endblock %}
{% block actions %}<a class="button" href="{{ root }}/events/new">Create an event</a>{% endblock %}
{% block content %}
{% if events %}
<div class="card table"><table>
  <thead><tr><th>Title</th><th>Goal</th><th>Starts</th><th>Ends</th><th>Status</th><th class="number">Reward</th></tr></thead>
  <tbody>
  {% for event, rule in events %}
  <tr>
    <td><a href="{{ root }}/events/{{ event.id }}">{{ event.title }}</a></td>
    <td>{{ rule_labels[rule.kind] }}{% if rule.kind != 'check_in' %}: {{ rule.target | number }}{% endif %}</td>
    <td>{{ event.start_at | time }}</td>
    <td>{{ event.end_at | time }}</td>
    <td>{% if now < event.start_at %}{{ ui.pill('Upcoming', 'primary') }}{% elif now < event.end_at %}{{ ui.pill('Running', 'positive') }}{% else %}{{ ui.pill('Ended') }}{% endif %}</td>
    <td class="number">{{ event.reward_points | number }} P</td>
  </tr>
  {% endfor %}
  </tbody>
</table></div>
{% else %}
{{ ui.empty_state('events', 'No events yet', 'Create one, and it appears on Home in the app.') }}
{% endif %}
{{ ui.pager(next_cursor) }}
{% endblock %}
