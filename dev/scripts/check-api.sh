#!/usr/bin/env bash
# Fails if server/openapi.json or the generated client differs from what the server's code gives.
set -euo pipefail
trap 'echo "The API files are out of date. Run: npm run generate:api" >&2' ERR

node dev/scripts/python.js -m gatehouse openapi | diff -q - server/openapi.json
API_CLIENT_DIRECTORY=.output/api-client npx openapi-ts --silent
diff -rq .output/api-client src/api/generated
