# Source this as root on Debian 12. It installs and starts PostgreSQL and an S3 server on loopback, with their data in
# a scratch folder, and sets an EXIT trap that stops them. `with_services CMD…` then runs a command on both.

SERVICES_PORT=${SERVICES_PORT:-15430} # This port and the next four are used, and those four plus 10,000.
SEAWEED_PREFIX=${SEAWEED_PREFIX:-/opt/flipwright-seaweedfs}
services_folder=$(mktemp -d)
s3_secret=$(od -An -N16 -tx1 /dev/urandom | tr -d ' \n')
seaweed_pid=

postgres_tool() {
  local tools=(/usr/lib/postgresql/*/bin)
  (cd / && runuser -u postgres -- "${tools[-1]}/$1" "${@:2}")
}

install_services() {
  if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
  fi
  [ -x "$SEAWEED_PREFIX/bin/weed" ] ||
    micromamba create -y -q -p "$SEAWEED_PREFIX" --override-channels -c conda-forge 'seaweedfs=4.18'
}

start_postgres() {
  local folder=$services_folder/postgres
  chmod 711 "$services_folder"
  install -d -o postgres -m 700 "$folder"
  postgres_tool initdb -D "$folder" --auth=trust --encoding=UTF8 --locale=C --no-sync >/dev/null
  # The tests kill Flipwright, never the database, so it need not wait for the disk.
  cat >>"$folder/postgresql.conf" <<CONF
listen_addresses = '127.0.0.1'
port = $SERVICES_PORT
unix_socket_directories = ''
max_connections = 300
fsync = off
full_page_writes = off
wal_level = minimal
max_wal_senders = 0
CONF
  postgres_tool pg_ctl -D "$folder" -l "$folder/log" --wait --silent start
}

start_s3() {
  local folder=$services_folder/s3 weed=$SEAWEED_PREFIX/bin/weed master=$((SERVICES_PORT + 2))
  install -d -m 700 "$folder"
  cat >"$folder/keys.json" <<JSON
{"identities": [{"name": "tests", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{"accessKey": "tests", "secretKey": "$s3_secret"}]}]}
JSON
  "$weed" server -dir="$folder" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port=$master -master.volumeSizeLimitMB=256 \
    -volume.port=$((SERVICES_PORT + 3)) -volume.max=32 -volume.minFreeSpace=100MiB \
    -filer.port=$((SERVICES_PORT + 4)) -filer.localSocket="$folder/filer.sock" \
    -s3 -s3.port=$((SERVICES_PORT + 1)) -s3.ip.bind=127.0.0.1 -s3.port.iceberg=0 \
    -s3.localSocket="$folder/s3.sock" -s3.config="$folder/keys.json" >"$folder/log" 2>&1 &
  seaweed_pid=$!
  for _ in $(seq 120); do
    if (: <"/dev/tcp/127.0.0.1/$((SERVICES_PORT + 1))") 2>/dev/null; then
      echo 's3.bucket.create -name tests' | timeout 60 "$weed" shell -master=127.0.0.1:$master >>"$folder/log" 2>&1
      return
    fi
    sleep 0.5
  done
  tail -n 30 "$folder/log" >&2
  return 1
}

stop_services() {
  if [ -n "$seaweed_pid" ]; then
    kill -KILL "$seaweed_pid" || true
    wait "$seaweed_pid" 2>/dev/null || true
  fi
  postgres_tool pg_ctl -D "$services_folder/postgres" --mode=immediate --silent stop || true
  rm -rf "$services_folder"
}

with_services() {
  DATABASE_URL=postgres://postgres@127.0.0.1:$SERVICES_PORT/postgres \
    S3_ENDPOINT=http://127.0.0.1:$((SERVICES_PORT + 1)) S3_BUCKET=tests \
    S3_ACCESS_KEY_ID=tests S3_SECRET_ACCESS_KEY=$s3_secret "$@"
}

trap stop_services EXIT
install_services
start_postgres
start_s3
