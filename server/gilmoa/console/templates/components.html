{% macro brand() %}
<a class="brand" href="{{ root }}/"><img src="{{ root }}/static/icon.svg" alt="">Gilmoa <span>Console</span></a>
{% endmacro %}

{% macro icon(name) %}
<svg class="icon" aria-hidden="true" viewBox="0 0 24 24"><path d="{{ {
  'overview': 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  'quizzes': 'M8 4h8v6a4 4 0 0 1-8 0zM8 6H4c0 3 1 5 4 5M16 6h4c0 3-1 5-4 5M12 14v6M8 20h8',
  'events': 'M4 6h16v14H4zM4 11h16M8 3v5M16 3v5',
  'catalog': 'M4 8h16v4H4zM6 12v8h12v-8M12 8v12M12 8C10 2 5 5 8 8M12 8c2-6 7-3 4 0',
  'announcements': 'M4 9v6h5l10 4V5L9 9zM7 15l1 5h3l-1-4.5',
  'moderation': 'M12 3l8 3c0 7-2 12-8 15C6 18 4 13 4 6zM9 11.5l2 2 4-4',
  'tickets': 'M4 5h16v11H11l-4 4v-4H4z',
  'traffic': 'M5 20v-6M10 20V8M15 20v-9M20 20V4',
  'check': 'M5 12.5l5 5L19 7',
}[name] }}"/></svg>
{% endmacro %}

{% macro pill(text, tone='neutral') %}<span class="pill {{ tone }}">{{ text }}</span>{% endmacro %}

{% macro stat(label, value) %}<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
<div class="card empty"><span class="tile">{{ icon(icon_name) }}</span><h2>{{ title }}</h2><p class="muted">{{ text }}</p></div>
{% endmacro %}

{% macro tabs(labels, path, current) %}
<nav class="tabs" aria-label="Filter">
  {% for suffix, label in labels.items() %}
  <a href="{{ root }}{{ path }}{{ suffix }}" {% if suffix == current %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro pager(next_cursor) %}
{% set first_query = url.remove_query_params('cursor').query %}
{% if next_cursor or first_query != url.query %}
<nav class="actions" aria-label="Pages">
  {% if first_query != url.query %}<a class="button secondary" href="?{{ first_query }}">First page</a>{% endif %}
  {% if next_cursor %}<a class="button secondary" rel="next" href="?{{ url.include_query_params(cursor=next_cursor).query }}">Next page</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro thumbnail(item) %}
{% if item.image_path %}<img class="tile" src="{{ item.image_path }}" alt="">{% else %}<span class="tile">{{ icon('catalog') }}</span>{% endif %}
{% endmacro %}
