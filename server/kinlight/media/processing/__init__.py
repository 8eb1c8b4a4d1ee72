"""Validates uploads and rewrites them into their stored form. Everything here blocks."""
