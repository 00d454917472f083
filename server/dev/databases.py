"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

from gilmoa.database import require_database

DEFAULT_DATABASE_URL = "postgresql:///gilmoa_dev"
MAINTENANCE_DATABASE = "postgres"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{name}{query}"


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE)
    require_database(maintenance_url)
    return psycopg.connect(maintenance_url, autocommit=True)


def create_database_if_missing(database_url: str, *, template_name: str = "template0") -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE {}")
        try:
            connection.execute(statement.format(*map(sql.Identifier, (name, template_name))))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(f"The role in DATABASE_URL cannot create database {name}.") from None


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
