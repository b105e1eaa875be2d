# Settings come from .env: see docs/operations.md.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      # MySQL's password exchange needs the option without TLS. The network is these two containers' own.
      DATABASE_URL: mysql://attendance:${MYSQL_PASSWORD:?Set MYSQL_PASSWORD in .env}@mysql:3306/attendance?allowPublicKeyRetrieval=true
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      # For a TLS proxy on this machine.
      - 127.0.0.1:3000:3000
    depends_on:
      mysql:
        condition: service_healthy

  mysql:
    image: mysql:8.4
    command: [--innodb-buffer-pool-size=1G, --innodb-redo-log-capacity=1G]
    restart: unless-stopped
    environment:
      MYSQL_DATABASE: attendance
      MYSQL_USER: attendance
      MYSQL_PASSWORD: ${MYSQL_PASSWORD}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 5s
      retries: 30
    volumes:
      - mysql:/var/lib/mysql

volumes:
  mysql:
