name: apricate

services:
  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - api

  api:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    deploy:
      replicas: ${REPLICAS:-2}
    env_file: .env
    environment:
      PORT: 8787
      DATABASE_URL: postgres://apricate@database/apricate
      # Apart from the address, so that the password can hold any character.
      PGPASSWORD: ${POSTGRES_PASSWORD}
      # Only Caddy can reach the replicas, over the private network.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-uniquelocal}
    init: true
    read_only: true
    cap_drop:
      - ALL
    mem_limit: 1g
    stop_grace_period: 15s
    depends_on:
      - database

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: apricate
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  certificates:
  database:
