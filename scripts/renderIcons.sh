#!/bin/sh
# Renders the launcher, notification and splash images from assets/art/brand.
# Needs rsvg-convert and ffmpeg. Usage: scripts/renderIcons.sh
set -eu
cd "$(dirname "$0")/.."

LOGO=assets/art/brand/logo.svg
RESOURCES=android/app/src/main/res
CATALOG=ios/Tideleaf/Images.xcassets

# render_centered CANVAS_PX LOGO_PX OUTPUT_PATH, with the SVG on standard input.
render_centered() {
  margin=$((($1 - $2) / 2))
  mkdir -p "$(dirname "$3")"
  rsvg-convert --page-width "$1" --page-height "$1" --width "$2" --height "$2" \
    --left "$margin" --top "$margin" --output "$3"
}

print_white_logo() {
  sed 's/<path\([^>]*\)fill="[^"]*"/<path\1fill="#FFFFFF"/' "$LOGO"
}

for density in mdpi:160 hdpi:240 xhdpi:320 xxhdpi:480 xxxhdpi:640; do
  name=${density%:*}
  dpi=${density#*:}
  # Adaptive icons are 108 dp, of which a 66 dp circle is always visible.
  render_centered $((108 * dpi / 160)) $((60 * dpi / 160)) \
    "$RESOURCES/mipmap-$name/ic_launcher_foreground.png" <"$LOGO"
  print_white_logo | render_centered $((108 * dpi / 160)) $((56 * dpi / 160)) \
    "$RESOURCES/mipmap-$name/ic_launcher_monochrome.png"
  print_white_logo | render_centered $((24 * dpi / 160)) $((24 * dpi / 160)) \
    "$RESOURCES/drawable-$name/ic_notification.png"
  render_centered $((288 * dpi / 160)) $((128 * dpi / 160)) \
    "$RESOURCES/drawable-$name/bootsplash_logo.png" <"$LOGO"
done

for scale in 2 3; do
  render_centered $((128 * scale)) $((128 * scale)) \
    "$CATALOG/BootSplashLogo.imageset/logo@${scale}x.png" <"$LOGO"
done

# The App Store rejects an icon that has an alpha channel.
rsvg-convert --width 1024 --height 1024 assets/art/brand/app-icon.svg |
  ffmpeg -v error -y -i - -pix_fmt rgb24 "$CATALOG/AppIcon.appiconset/icon.png"
