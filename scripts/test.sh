#!/usr/bin/env bash
# Installs what the tests need, then runs every check.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_UNSTABLE_HEADLESS=1

# FFmpeg encodes the test audio, and its headers and g++ build the phones' decoder.
packages=(chromium ffmpeg g++ git libavcodec-dev libavformat-dev libavutil-dev libswresample-dev)
# `npm run eval` renders the corpus's whole songs with these.
packages+=(fluidsynth fluid-soundfont-gm timgm6mb-soundfont musescore-general-soundfont-small opl3-soundfont hydrogen-drumkits)
if ! dpkg --status "${packages[@]}" >/dev/null 2>&1; then
  sudo=$([ "$(id -u)" = 0 ] || echo sudo)
  $sudo apt-get update -qq
  $sudo apt-get install -y -qq --no-install-recommends "${packages[@]}"
fi
[ node_modules/.package-lock.json -nt package-lock.json ] || npm ci

npm run lint
npm run typecheck
npm run test:unit
npm run eval
npm run test:browser
