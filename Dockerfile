FROM node:20-bookworm-slim AS web
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci --no-audit --no-fund
COPY app.config.js babel.config.js index.js App.js ./
COPY assets assets
COPY plugins plugins
COPY public public
COPY scripts scripts
COPY src src
RUN EXPO_OFFLINE=1 npm run build:web

FROM golang:1.26-bookworm AS server
WORKDIR /source
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server .
RUN CGO_ENABLED=0 go build -trimpath -o /tentpole ./cmd/tentpole

FROM debian:bookworm-slim
COPY --from=server /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=server /tentpole /usr/local/bin/tentpole
COPY --from=web /source/dist /srv/web
ENV WEB_DIRECTORY=/srv/web
USER nobody
EXPOSE 8080
ENTRYPOINT ["tentpole"]
CMD ["serve"]
