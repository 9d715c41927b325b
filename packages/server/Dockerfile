# Build from the repository root: docker build -f packages/server/Dockerfile -t hanewa-server .
FROM rust:1.95-bookworm AS build
COPY packages/shared /source/shared
COPY packages/server /source/server
WORKDIR /source/server
RUN cargo build --release --locked --bin hanewa-server

# TLS roots and time zones are compiled in, so the image needs no further packages.
FROM debian:bookworm-slim
COPY --from=build /source/server/target/release/hanewa-server /usr/local/bin/
USER 65534:65534
EXPOSE 3100
ENTRYPOINT ["hanewa-server"]
CMD ["serve"]
