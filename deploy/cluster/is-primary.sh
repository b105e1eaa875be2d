#!/bin/sh
# HAProxy's check of one member. The [client] section of check.cnf, beside this file, has the user
# and password of an account that needs no privileges.
read_only=$(mysql --defaults-file="$(dirname "$0")/check.cnf" --connect-timeout=3 \
  --host="$HAPROXY_SERVER_ADDR" --port="$HAPROXY_SERVER_PORT" --skip-column-names \
  --execute='select @@super_read_only' 2>/dev/null)
[ "$read_only" = 0 ]
