# Settings come from .env: see docs/operations.md.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      # MySQL's password exchange needs the option without TLS. The network is these containers' own.
      DATABASE_URL: mysql://attendance@mysql:3306/attendance?allowPublicKeyRetrieval=true
      DATABASE_PASSWORD: ${MYSQL_PASSWORD:?Set MYSQL_PASSWORD in .env}
      # With a DOMAIN, requests come from the proxy below, at one of Docker's private addresses.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-${DOMAIN:+uniquelocal}}
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      # For a TLS proxy of your own on this machine.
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
      ACCOUNT_PASSWORD: ${MYSQL_PASSWORD}
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 5s
      retries: 30
    volumes:
      - mysql:/var/lib/mysql
      - ./deploy/create-account.sh:/docker-entrypoint-initdb.d/create-account.sh:ro

  tls:
    profiles: [tls]
    image: caddy:2.11
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:-localhost}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - ./deploy/Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  certificates:
  mysql:
