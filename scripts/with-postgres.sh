#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a PostgreSQL of its own, which is removed afterwards.
set -euo pipefail

# Debian keeps the server's programs off PATH.
PATH="$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1):$PATH"
folder=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as_owner=()
if ((EUID == 0)); then
  chown postgres "$folder"
  as_owner=(runuser -u postgres --)
fi
in_folder() { (cd "$folder" && ${as_owner[@]+"${as_owner[@]}"} env PATH="$PATH" "$@" >/dev/null); }

trap 'in_folder pg_ctl stop -D data -m immediate || true; rm -rf "$folder"' EXIT
in_folder initdb -D data -U racetrack -A trust -E UTF8 --no-sync
in_folder pg_ctl start -D data -l log -w -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300"

TEST_DATABASE_URL="postgres://racetrack@127.0.0.1:$port/postgres" "$@"
