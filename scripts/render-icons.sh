#!/bin/sh
# Renders the phones' bitmap icons from assets/icon.svg. Needs rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")/.."

render() {
  size=$1 file=$2
  shift 2
  rsvg-convert --width "$size" --height "$size" --output "$file" "$@" assets/icon.svg
}

# Only Android 7 uses these; later versions draw res/drawable/ic_mark.xml.
for density in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  render "${density#*:}" "android/app/src/main/res/mipmap-${density%:*}/ic_launcher.png"
done

# iOS rounds the corners itself and refuses a see-through icon.
images=ios/OfflineBudgetPlanner/Images.xcassets
render 1024 "$images/AppIcon.appiconset/icon.png" --background-color black
render 480 "$images/LaunchMark.imageset/mark.png" --background-color black
