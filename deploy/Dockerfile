# Built from the repository's root: docker build -f deploy/Dockerfile .
FROM node:24-slim AS manifests
WORKDIR /srv/apricate
COPY package.json package-lock.json .npmrc ./
COPY rules/package.json rules/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server
COPY tsconfig.base.json ./
COPY rules rules
COPY server server
RUN npm run build --workspace server

FROM manifests
ENV NODE_ENV=production PORT=8787
# Keeps glibc from holding on to the memory that each image thread has freed.
ENV MALLOC_ARENA_MAX=2
RUN npm ci --workspace server --omit=dev && npm cache clean --force
COPY server/data server/data
COPY --from=build /srv/apricate/server/dist server/dist
USER node
EXPOSE 8787
HEALTHCHECK --interval=30s --timeout=5s --start-period=15s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "server/dist/index.js"]
