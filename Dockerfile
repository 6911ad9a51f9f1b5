FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN node scripts/build.mjs
# The locked versions of only those packages that the server needs.
RUN npm prune --omit=dev --workspaces=false --ignore-scripts

FROM node:22-bookworm-slim
COPY --from=build /source/package.json /opt/racetrack/
COPY --from=build /source/node_modules /opt/racetrack/node_modules
COPY --from=build /source/dist /opt/racetrack/dist
RUN ln -s /opt/racetrack/dist/server/racetrack.mjs /usr/local/bin/racetrack \
  && install -d -o node -g node -m 700 /data /backups
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
USER node
WORKDIR /backups
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["racetrack"]
