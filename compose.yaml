# Never started, only validated. Settings come from a .env file beside this one, which needs at
# least POSTGRES_PASSWORD (letters and digits). With nothing else it is a sandbox.
services:
  exchange:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://exchange:${POSTGRES_PASSWORD:?Set it in .env}@database/exchange
      PUBLIC_URL: ${PUBLIC_URL:-http://localhost:8080}
      # The published port relies on these, whatever .env says.
      HOST: 0.0.0.0
      PORT: 8080
    # Loopback only: a proxy on this machine adds HTTPS. It arrives from Docker's gateway, so live
    # mode needs that network as TRUST_PROXY in .env, usually within 172.16.0.0/12.
    ports: ['127.0.0.1:8080:8080']
    depends_on:
      database: {condition: service_healthy}

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: exchange
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username exchange
      interval: 2s
      retries: 30

volumes:
  database:
