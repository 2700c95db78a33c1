"""Prints the catalog as GET /catalog returns it: python -m keepsong.catalog"""

from keepsong.catalog.service import load_catalog

print(load_catalog().model_dump_json(indent=2))
