#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster on a free loopback port:
#     server/__tests__/with-postgres.sh npx vitest run server
set -euo pipefail

initdb=$(ls /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -n 1 || true)
initdb=${initdb:-$(command -v initdb || true)}
[ -n "$initdb" ] || { echo 'PostgreSQL is not installed. On Debian: apt-get install postgresql' >&2; exit 1; }
bin=$(dirname "$initdb")

cluster=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('%s', s.address().port); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner() {
    if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
stop() {
    as_owner "$bin/pg_ctl" -D "$cluster/data" -m immediate stop >/dev/null 2>&1 || true
    rm -rf "$cluster"
}
trap stop EXIT

echo 'only-for-tests' >"$cluster/password"
[ "$(id -u)" != 0 ] || chown -R postgres "$cluster"
as_owner "$bin/initdb" -D "$cluster/data" -U walk --pwfile="$cluster/password" -A scram-sha-256 -E UTF8 --no-sync >/dev/null
as_owner "$bin/pg_ctl" -D "$cluster/data" -l "$cluster/log" -w \
    -o "-p $port -k $cluster -c listen_addresses=127.0.0.1 -c fsync=off -c max_connections=200" start >/dev/null

PATH="$bin:$PATH" TEST_DATABASE_URL="postgres://walk:only-for-tests@127.0.0.1:$port/postgres" "$@"
