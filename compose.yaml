# The desk behind HTTPS. Put DESK_DOMAIN=desk.example.com, and any other DESK_ setting, into .env.
name: ticket-desk

services:
  desk:
    build: .
    restart: unless-stopped
    init: true
    # The desk takes up to 20 seconds to finish the work in hand.
    stop_grace_period: 30s
    env_file:
      - path: .env
        required: false
    environment:
      DESK_URL: https://${DESK_DOMAIN:?Set DESK_DOMAIN to the host name of the desk}
      DESK_TRUSTED_PROXIES: &network 172.30.40.0/24
    volumes:
      - data:/data
    logging:
      driver: local

  # Gets and renews a certificate, for which the host name must lead here on ports 80 and 443.
  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DESK_DOMAIN} --to desk:4000
    ports:
      - '80:80'
      - '443:443'
      - '443:443/udp'
    volumes:
      - certificates:/data
    depends_on:
      - desk

# Only these two are on it, and the desk publishes no port, so whatever reaches the desk from it is the proxy.
networks:
  default:
    ipam:
      config:
        - subnet: *network

volumes:
  data:
  certificates:
