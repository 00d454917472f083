{% extends "layout.html" %}
{% set section = 'announcements' %}
{% block title %}Write an announcement{% endblock %}
{% block subtitle %}Each user reads it in the language of their app.{% endblock %}
{% block content %}
{% call fields.post('/announcements/new', class='card stack') %}
<div class="columns">
  <div class="stack">{{ fields.input('title_en', 'English title') }}{{ fields.textarea('body_en', 'English message') }}</div>
  <div class="stack">{{ fields.input('title_ko', 'Korean title', lang='ko') }}{{ fields.textarea('body_ko', 'Korean message', lang='ko') }}</div>
</div>
<div class="columns">
  {{ fields.select('is_event_news', 'Kind', {'true': 'Event news', 'false': 'Service notice'}, 'Event news alerts only users who opted in, and never from 21:00 to 08:00. A service notice alerts everyone at any hour, so it must not advertise.') }}
  {{ fields.select('event_id', 'A tap opens', event_titles) }}
</div>
{{ fields.checkbox('is_confirmed', "Send it to every user now. It can't be edited or recalled.") }}
<div class="actions"><button>Send announcement</button><a href="{{ root }}/announcements">Cancel</a></div>
{% endcall %}
{% endblock %}
