# This image has not been built yet. Its steps are those of the packaging test.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
# Packing installs the build tools and builds the web app.
RUN npm pack --pack-destination /tmp
RUN npm install --no-audit --no-fund --prefix /opt/exchange /tmp/crypto-exchange-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/exchange /opt/exchange
RUN install -d -o node -g node /data
ENV PATH=/opt/exchange/node_modules/.bin:$PATH \
    NODE_ENV=production \
    HOST=0.0.0.0 \
    PORT=8080 \
    DATA_DIR=/data
USER node
EXPOSE 8080
HEALTHCHECK --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["crypto-exchange"]
