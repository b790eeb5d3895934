#!/usr/bin/env bash
# Renders every PNG in this directory from mitten.svg. Requires Chromium and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")"

scratch_directory=$(mktemp -d)
trap 'rm -rf "$scratch_directory"' EXIT
mitten=$scratch_directory/mitten.png

# ImageMagick's built-in SVG renderer does not antialias curves well, so Chromium rasterizes.
chromium --headless --no-sandbox --hide-scrollbars --default-background-color=00000000 \
  --window-size=2048,2048 --screenshot="$mitten" "file://$PWD/mitten.svg" 2>/dev/null
convert "$mitten" -trim +repage "$mitten"

# Usage: render_image OUTPUT CANVAS_SIZE MITTEN_SIZE [ImageMagick operators...]
render_image() {
  local output=$1 canvas_size=$2 mitten_size=$3
  shift 3
  convert "$mitten" -resize "${mitten_size}x${mitten_size}" -background none -gravity center \
    -extent "${canvas_size}x${canvas_size}" "$@" -strip -depth 8 "$output"
}

silhouette=(-fill white -colorize 100)

# The App Store rejects an icon that has an alpha channel.
render_image PNG24:icon.png 1024 680 \
  \( -size 1024x1024 'gradient:#28337A-#141A47' \) +swap -composite -alpha off
# Android may mask an adaptive icon to a circle of 66/108 of the canvas.
render_image PNG32:android-icon-foreground.png 1024 460
render_image PNG32:android-icon-monochrome.png 1024 460 "${silhouette[@]}"
render_image PNG32:notification-icon.png 96 84 "${silhouette[@]}"
# WidgetKit refuses an image much larger than the complication that shows it.
render_image PNG32:complication.png 64 62 "${silhouette[@]}"
# The navy disc keeps the pale cuff visible on the light splash background.
render_image PNG32:splash-icon.png 1024 620 \
  \( -size 1024x1024 xc:none -fill '#1E2761' -draw 'circle 512,512 512,2' \) +swap -composite
convert splash-icon.png -resize 48x48 -strip PNG32:favicon.png
