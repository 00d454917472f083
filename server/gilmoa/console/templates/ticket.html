{% extends "layout.html" %}
{% set section = 'tickets' %}
{% block title %}Ticket from {{ user.nickname }}{% endblock %}
{% block subtitle %}Joined {{ user.created_at | time }} · {{ user.points_balance | number }} P{% endblock %}
{% block actions %}{{ ui.pill('Open', 'caution') if ticket.status == 'open' else ui.pill('Answered', 'positive') }}{% endblock %}
{% block content %}
{% macro message(author, entry, class='') %}
<article class="card stack compact {{ class }}">
  <div class="split"><strong>{{ author }}</strong><span class="hint">{{ entry.created_at | time }}</span></div>
  <p class="prose">{{ entry.body }}</p>
</article>
{% endmacro %}
{% macro check(label, text, is_healthy) %}{{ ui.stat(label, ui.pill(text, 'positive' if is_healthy else 'caution')) }}{% endmacro %}
{% macro permission(label, status) %}
{{ check(label, {'undetermined': 'Not asked', 'whenInUse': 'While in use'}.get(status, status | capitalize), status in ('always', 'granted')) }}
{% endmacro %}
<div class="panes">
  <div class="stack">
    {{ message(user.nickname, ticket) }}
    {% for reply in ticket.replies %}{{ message('Gilmoa support', reply, 'reply') }}{% endfor %}
    {% call fields.post('/tickets/' ~ ticket.id, class='card stack') %}
    {{ fields.textarea('body', 'Your reply', 'The user is notified and reads it in the app.') }}
    <div class="actions"><button>Send reply</button><a href="{{ root }}/tickets">Back to the tickets</a></div>
    {% endcall %}
  </div>
  <section class="card stack">
    <div><h2>Diagnostics</h2><p class="hint">The phone's state when the message was sent.</p></div>
    <dl class="facts">
      {{ check('Tracking', diagnostics.tracking_state | capitalize, diagnostics.tracking_state in ('idle', 'recording')) }}
      {{ permission('Location permission', diagnostics.location_permission) }}
      {{ check('Location services', 'On' if diagnostics.is_location_service_enabled else 'Off', diagnostics.is_location_service_enabled) }}
      {{ permission('Motion permission', diagnostics.motion_permission) }}
      {{ permission('Notifications', diagnostics.notification_permission) }}
      {{ check('Connection', 'Online' if diagnostics.is_online else 'Offline', diagnostics.is_online) }}
      {{ ui.stat('Unsent trips', diagnostics.unsent_trip_count | number) }}
      {{ ui.stat('Last GPS fix', diagnostics.last_fix_at | time if diagnostics.last_fix_at else 'None') }}
      {{ ui.stat('App version', diagnostics.app_version) }}
      {{ ui.stat('System', {'ios': 'iOS', 'android': 'Android'}.get(diagnostics.os_name, diagnostics.os_name) ~ ' ' ~ diagnostics.os_version) }}
    </dl>
  </section>
</div>
{% endblock %}
