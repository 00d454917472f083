{# Import with context: these macros read `values`, `errors` and `csrf_token`. #}

{% macro post(path, class='stack', has_file=false) %}
<form class="{{ class }}" method="post" action="{{ root }}{{ path }}" novalidate {% if has_file %}enctype="multipart/form-data"{% endif %}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <input type="hidden" name="form_id" value="{{ generate_id() }}">
  {{ caller() }}
</form>
{% endmacro %}

{# The browser scrolls to the first input with autofocus. #}
{% macro attributes(name) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-note"{% if name in errors %} aria-invalid="true" autofocus{% endif %}
{%- endmacro %}

{% macro note(name, hint='') %}
{% if name in errors %}<p class="error" id="{{ name }}-note">{{ errors[name] }}</p>
{% else %}<p class="hint" id="{{ name }}-note">{{ hint }}</p>{% endif %}
{% endmacro %}

{% macro field(name, label, hint) %}
<div class="field"><label for="{{ name }}">{{ label }}</label>{{ caller() }}{{ note(name, hint) }}</div>
{% endmacro %}

{% macro input(name, label, type='text', hint='') %}
{% call field(name, label, hint) %}<input type="{{ type }}" {{ attributes(name) }} value="{{ values.get(name, '') }}"{{ kwargs | xmlattr }}>{% endcall %}
{% endmacro %}

{% macro number(name, label, hint='') %}{{ input(name, label, hint=hint, inputmode='numeric') }}{% endmacro %}

{% macro textarea(name, label, hint='') %}
{% call field(name, label, hint) %}<textarea rows="5" {{ attributes(name) }}{{ kwargs | xmlattr }}>{{ values.get(name, '') }}</textarea>{% endcall %}
{% endmacro %}

{% macro select(name, label, options, hint='') %}
{% call field(name, label, hint) %}
<select {{ attributes(name) }}>
  {% for value, text in options.items() %}<option value="{{ value }}" {% if values.get(name) == value %}selected{% endif %}>{{ text }}</option>{% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro file(name, label, accept, hint='') %}
{% call field(name, label, hint) %}<input type="file" accept="{{ accept }}" {{ attributes(name) }}>{% endcall %}
{% endmacro %}

{% macro csv_file(label, hint) %}{{ file('csv_file', label, '.csv,.tsv,.txt', hint) }}{% endmacro %}

{# An unchecked box posts nothing, so the hidden input posts its value. #}
{% macro checkbox(name, label, hint='') %}
<div class="field">
  <input type="hidden" name="{{ name }}" value="false">
  <label class="choice"><input type="checkbox" value="true" {{ attributes(name) }} {% if values.get(name) in (true, 'true') %}checked{% endif %}>{{ label }}</label>
  {{ note(name, hint) }}
</div>
{% endmacro %}
