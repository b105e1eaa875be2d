#!/usr/bin/env bash
# The MySQL image runs this when its volume is new. It would make the account itself, but it pastes
# the password into SQL as it is, where a quote or a backslash breaks it.
password_hex=$(printf %s "$ACCOUNT_PASSWORD" | od -An -v -tx1 | tr -d ' \n')
MYSQL_PWD=$MYSQL_ROOT_PASSWORD mysql --user=root --default-character-set=utf8mb4 <<SQL
set @create = concat('create user attendance identified by ', quote(_utf8mb4 x'$password_hex'));
prepare creation from @create;
execute creation;
grant all on attendance.* to attendance;
SQL
