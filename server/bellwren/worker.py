"""Celery entry point."""

from bellwren.app import create_app

celery = create_app().extensions["celery"]
