{% extends "layout.html" %}
{% set section = 'catalog' %}
{% block title %}{{ supply.item.title if supply else 'Add an item' }}{% endblock %}
{% block subtitle %}{{ supply.item.partner_name if supply else 'Its codes, stock and image come next.' }}{% endblock %}
{% block content %}
{% set path = '/catalog/' ~ (supply.item.id if supply else 'new') %}
{% if supply %}
<dl class="card stats">
  {{ ui.stat('Stock', supply.item.stock | number) }}
  {{ ui.stat('Free codes', supply.free_code_count | number) }}
  {{ ui.stat('Pending redemptions', supply.pending_count | number) }}
</dl>
{% endif %}
<div class="{{ 'panes' if supply else '' }}">
  <div class="stack">
    {% call fields.post(path, class='card stack') %}
    <h2>Details</h2>
    <div class="columns">{{ fields.input('title', 'Title') }}{{ fields.input('partner_name', 'Partner') }}</div>
    {{ fields.textarea('description', 'Description', 'Say where and how to use it.') }}
    <div class="columns">
      {{ fields.select('kind', 'Kind', {'coupon': 'Coupon', 'product': 'Product'}) }}
      {{ fields.number('cost_points', 'Price (P)') }}
    </div>
    {{ fields.checkbox('active', 'Show it in the app', 'Coupons that were bought stay valid either way.') }}
    <div class="actions"><button>Save item</button><a href="{{ root }}/catalog">Back to the catalog</a></div>
    {% endcall %}
    {% if supply %}
    {% call fields.post(path ~ '/image', class='card media', has_file=true) %}
    {% if supply.item.image_path %}<img class="photo" src="{{ supply.item.image_path }}" alt="Current image">{% endif %}
    <div class="stack grow">
      {{ fields.file('image', 'Image', 'image/jpeg,image/png,image/webp,image/gif', 'JPEG, PNG, WebP or GIF, up to 10 MB.') }}
      <div class="actions"><button class="secondary">Upload image</button></div>
    </div>
    {% endcall %}
    {% endif %}
  </div>
  {% if supply %}
  <div class="stack">
    {% call fields.post(path ~ '/codes', class='card stack', has_file=true) %}
    <h2>Partner codes</h2>
    {{ fields.csv_file('Codes (CSV)', 'One per row under the header “code”, up to 100,000 codes and 10 MB. Format the column as text, so long codes and leading zeros survive.') }}
    {{ fields.checkbox('is_first_row_code', 'The first row is already a code', 'For a plain list with no header or title.') }}
    {{ fields.checkbox('should_raise_stock', 'Raise the stock to match the codes') }}
    <div class="actions"><button>Import codes</button><a href="{{ root }}/catalog/template.csv">Download the template</a></div>
    {% endcall %}
    {% call fields.post(path ~ '/stock', class='card stack') %}
    <h2>Stock</h2>
    {{ fields.input('stock_change', 'Add or remove', hint='For example 50 or -10. Stock beyond the codes is sold as pending.') }}
    <div class="actions"><button class="secondary">Change stock</button></div>
    {% endcall %}
  </div>
  {% endif %}
</div>
{% endblock %}
