-- Run as root on one member only. On two it would make two groups.
set global group_replication_bootstrap_group = on;
start group_replication;
set global group_replication_bootstrap_group = off;
