{% extends "layout.html" %}
{% set section = 'tickets' %}
{% block title %}Support{% endblock %}
{% block subtitle %}Messages from the app, each with the phone's diagnostics.{% endblock %}
{% block content %}
{{ ui.tabs({'open': 'Open', 'answered': 'Answered'}, '/tickets?status=', status) }}
{% if tickets %}
<div class="card table"><table>
  <thead><tr><th>Message</th><th>From</th><th>Received</th><th class="number">Replies</th></tr></thead>
  <tbody>
  {% for ticket in tickets %}
  <tr>
    <td><a href="{{ root }}/tickets/{{ ticket.id }}">{{ ticket.body | truncate(90, killwords=true, end='…') }}</a></td>
    <td>{{ users[ticket.user_id].nickname }}</td>
    <td>{{ ticket.created_at | time }}</td>
    <td class="number">{{ ticket.replies | length }}</td>
  </tr>
  {% endfor %}
  </tbody>
</table></div>
{% elif status == 'open' %}
{{ ui.empty_state('check', 'Nobody is waiting', 'New messages from users appear here.') }}
{% else %}
{{ ui.empty_state('tickets', 'No answered tickets', 'A ticket moves here when you reply to it.') }}
{% endif %}
{{ ui.pager(next_cursor) }}
{% endblock %}
