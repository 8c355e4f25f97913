# From the repository's root: docker build -f deploy/Dockerfile -t urgent-nudge .
FROM node:24-trixie AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-trixie-slim
RUN --mount=type=bind,from=build,source=/tmp,target=/built \
    npm install --global /built/urgent-nudge-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
# The image has no Postgres: give it DATABASE_URL, as compose.yaml does.
ENV NODE_ENV=production NUDGE_HOST=0.0.0.0 NUDGE_PORT=8787 NUDGE_DATA=/data
USER node
VOLUME /data
EXPOSE 8787
HEALTHCHECK --interval=30s --timeout=10s --start-period=30s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.NUDGE_PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["nudge"]
CMD ["serve"]
