FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --silent --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global --no-audit --no-fund /packed/housing-association-resident-*.tgz \
    && npm cache clean --force \
    && install --directory --owner=node --group=node --mode=700 /data
USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data PUBLIC_URL=http://localhost:8080
VOLUME /data
WORKDIR /data
EXPOSE 8080
HEALTHCHECK --start-period=60s \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["housing-association-resident"]
CMD ["serve"]
