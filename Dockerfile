# The server with its web app. The first stage makes the npm tarball, and the second installs it.
FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/source,target=/source \
    npm install --global /source/weather-chart-viewer-*.tgz && npm cache clean --force
RUN install --directory --owner node --group node /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=60s --timeout=10s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# No shell stands in between, so SIGTERM reaches the server and it closes the database.
ENTRYPOINT ["weather-chart-viewer"]
