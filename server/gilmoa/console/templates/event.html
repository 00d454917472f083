{% extends "layout.html" %}
{% set section = 'events' %}
{% block title %}{{ 'Edit event' if event else 'Create an event' }}{% endblock %}
{% block subtitle %}{% if event %}Claimed by {{ claim_count | quantity('user') }}. Rewards that were paid stay as they are.{% else %}Users are told about it when it starts.{% endif %}{% endblock %}
{% block content %}
{% call fields.post('/events/' ~ (event.id if event else 'new'), class='card stack') %}
{{ fields.input('title', 'Title') }}
{{ fields.textarea('description', 'Description') }}
<div class="columns">
  {{ fields.input('start_at', 'Starts (Seoul time)', type='datetime-local') }}
  {{ fields.input('end_at', 'Ends (Seoul time)', type='datetime-local', hint='To include a whole last day, end at 00:00 on the day after.') }}
</div>
<div class="columns">
  {{ fields.select('rule_kind', 'Goal', rule_labels, 'Trips that start during the event count.') }}
  {{ fields.number('rule_target', 'Target', 'How many. A check-in needs none.') }}
  {{ fields.number('reward_points', 'Reward (P)', 'Each user can claim it once.') }}
</div>
<div class="actions"><button>Save event</button><a href="{{ root }}/events">Cancel</a></div>
{% endcall %}
{% endblock %}
