# The full image has the compiler that better-sqlite3 needs where it has no ready-made binary.
FROM node:22-trixie AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/ticket-desk
RUN echo '{"allowScripts": {"better-sqlite3": true}}' > package.json \
  && npm install --no-audit --no-fund /tmp/support-ticket-desk-*.tgz

FROM node:22-trixie-slim
# Backups of a desk on PostgreSQL use that database's own tools.
RUN apt-get update \
  && apt-get install -y --no-install-recommends postgresql-client \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data
COPY --from=build /opt/ticket-desk /opt/ticket-desk
ENV PATH=/opt/ticket-desk/node_modules/.bin:$PATH DESK_DATA=/data DESK_HOST=0.0.0.0 DESK_PORT=4000
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=1m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.DESK_PORT}/health`).then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["ticket-desk"]
CMD ["serve"]
