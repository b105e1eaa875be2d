FROM node:26-slim AS build
WORKDIR /srv/attendance
COPY . .
# --legacy-peer-deps: drizzle has an optional peer that would bring in all of React Native.
RUN npm ci --ignore-scripts && npm run build \
  && rm -rf node_modules */node_modules \
  && npm ci --ignore-scripts --omit=dev --legacy-peer-deps --workspace server

FROM node:26-slim
WORKDIR /srv/attendance
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MALLOC_ARENA_MAX=1
COPY --from=build /srv/attendance/node_modules node_modules
COPY --from=build /srv/attendance/server server
COPY --from=build /srv/attendance/app/dist/browser app/dist/browser
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
# Not through npm, so that SIGTERM reaches the server itself.
CMD ["node", "--max-semi-space-size=8", "--max-old-space-size=512", "--heap-growing-percent=25", \
  "--no-parallel-scavenge", "--no-allocation-site-pretenuring", "--no-maglev", "server/dist/main.js"]
