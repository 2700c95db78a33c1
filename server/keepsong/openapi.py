"""Prints the API's OpenAPI document: python -m keepsong.openapi"""

import json

from keepsong.api import declare_api

if __name__ == "__main__":
    print(json.dumps(declare_api().openapi(), indent=2, ensure_ascii=False))
