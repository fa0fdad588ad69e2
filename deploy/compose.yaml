# One machine with everything that Tentpole needs. Settings come from .env; see .env.example.
name: tentpole

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - proxy:/data

  server:
    build: ..
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy }
      redis: { condition: service_started }
      storage: { condition: service_started }
    environment:
      DATABASE_URL: postgres://tentpole:${POSTGRES_PASSWORD:?}@postgres/tentpole
      REDIS_URL: redis://redis
      TOKEN_SECRET: ${TOKEN_SECRET:?}
      PUBLIC_URL: https://${DOMAIN:?}
      TRUSTED_PROXIES: 172.30.0.0/24
      S3_ENDPOINT: http://storage:8333
      S3_BUCKET: tentpole
      S3_ACCESS_KEY_ID: tentpole
      S3_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
      SMTP_HOST: ${SMTP_HOST:-}
      SMTP_PORT: ${SMTP_PORT:-587}
      SMTP_USERNAME: ${SMTP_USERNAME:-}
      SMTP_PASSWORD: ${SMTP_PASSWORD:-}
      SMTP_FROM: ${SMTP_FROM:-}

  postgres:
    image: postgres:15
    restart: unless-stopped
    shm_size: 512m
    command: -c shared_buffers=512MB -c random_page_cost=1.1
    environment:
      POSTGRES_USER: tentpole
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tentpole
      interval: 5s
    volumes:
      - postgres:/var/lib/postgresql/data

  redis:
    image: redis:7
    restart: unless-stopped

  storage:
    image: chrislusf/seaweedfs
    restart: unless-stopped
    command: server -dir=/data -s3 -master.telemetry=false
    environment:
      AWS_ACCESS_KEY_ID: tentpole
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    volumes:
      - storage:/data

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.0.0/24 }]

volumes:
  proxy:
  postgres:
  storage:
