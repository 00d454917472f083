{% extends "layout.html" %}
{% set section = 'catalog' %}
{% block title %}Catalog{% endblock %}
{% block subtitle %}Coupons and products. Each redemption takes one from the stock and one partner code.{% endblock %}
{% block actions %}<a class="button" href="{{ root }}/catalog/new">Add an item</a>{% endblock %}
{% block content %}
{% if supplies %}
<div class="card table"><table>
  <thead><tr><th>Item</th><th>Status</th><th class="number">Price</th><th class="number">Stock</th><th class="number">Free codes</th><th class="number">Pending</th></tr></thead>
  <tbody>
  {% for supply in supplies %}
  {% set item = supply.item %}
  <tr>
    <td><div class="media">{{ ui.thumbnail(item) }}<div><a href="{{ root }}/catalog/{{ item.id }}">{{ item.title }}</a><p class="hint">{{ item.partner_name }} · {{ item.kind | capitalize }}</p></div></div></td>
    <td>{% if not item.active %}{{ ui.pill('Off sale') }}{% elif not item.stock %}{{ ui.pill('Sold out', 'negative') }}{% elif supply.is_low_on_codes %}{{ ui.pill('Low on codes', 'caution') }}{% else %}{{ ui.pill('On sale', 'positive') }}{% endif %}</td>
    <td class="number">{{ item.cost_points | number }} P</td>
    <td class="number">{{ item.stock | number }}</td>
    <td class="number">{{ supply.free_code_count | number }}</td>
    <td class="number">{{ supply.pending_count | number }}</td>
  </tr>
  {% endfor %}
  </tbody>
</table></div>
{% else %}
{{ ui.empty_state('catalog', 'No items yet', 'Add a coupon or product for users to spend their points on.') }}
{% endif %}
{{ ui.pager(next_cursor) }}
{% endblock %}
