{% extends "layout.html" %}
{% set section = 'traffic' %}
{% block title %}Traffic{% endblock %}
{% block subtitle %}Anonymous car speeds by area and hour of the week.{% endblock %}
{% block actions %}<a class="button" href="{{ root }}/traffic/export.csv">Download CSV</a>{% endblock %}
{% block content %}
<dl class="card stats">
  {{ ui.stat('Rows', row_count | number) }}
  {{ ui.stat('Covers', 'The last ' ~ window_day_count ~ ' days') }}
  {{ ui.stat('Updated', aggregation_date | date if aggregation_date else 'Not yet') }}
</dl>
{% if not row_count %}
<p class="banner caution">The file has no rows yet. An area appears once {{ min_user_count }} different users have driven through it in the same hour of the week.</p>
{% endif %}
<section class="card stack">
  <div>
    <h2>What the file contains</h2>
    <p class="muted">It has no user or trip ids, and leaves out the first and last {{ trimmed_distance_m }} m of every trip.</p>
  </div>
  <dl class="facts">
    {{ ui.stat('cell_center_lat, cell_center_lon', 'The centre of a grid cell of ' ~ cell_size_degrees ~ '°') }}
    {{ ui.stat('iso_weekday, hour', 'Seoul time; 1 is Monday') }}
    {{ ui.stat('mean_speed_kmh', 'The mean speed of cars') }}
    {{ ui.stat('user_count', 'Different drivers, ' ~ min_user_count ~ ' or more') }}
  </dl>
</section>
{% endblock %}
