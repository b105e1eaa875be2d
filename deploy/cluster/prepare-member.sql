-- Run as root on each member, with one password of your own in both places.
set global super_read_only = off;
set sql_log_bin = 0;
create user replicator identified by 'REPLICATION_PASSWORD' require ssl;
grant replication slave, connection_admin, backup_admin, group_replication_stream on *.* to replicator;
change replication source to source_user = 'replicator', source_password = 'REPLICATION_PASSWORD'
  for channel 'group_replication_recovery';
set persist group_replication_start_on_boot = on;
set global super_read_only = on;
