#!/usr/bin/env bash
# Fails when the OpenAPI file, the app's contracts or the migrations are out of date.
set -euo pipefail
cd "$(dirname "$0")/.."

compute_checksums() {
  find server/openapi.json server/migrations src/contracts -type f -exec cksum {} + | sort -k 3
}

checksums_before=$(compute_checksums)
npm run --silent generate
# drizzle-kit exits with 0 when it cannot ask about a renamed column, so its output is checked too.
migration_output=$(npm run --silent --prefix server migrations:generate </dev/null 2>&1)

if ! diff <(echo "$checksums_before") <(compute_checksums); then
  echo 'The files above were out of date and have been regenerated. Commit them.' >&2
  exit 1
fi
if ! grep -q 'No schema changes' <<<"$migration_output"; then
  echo "$migration_output" >&2
  echo 'The migrations differ from the schema. Run `npm run migrations:generate` in server/.' >&2
  exit 1
fi
