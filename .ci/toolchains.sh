# shellcheck shell=bash
# Locations and set-up of the tools that npm does not provide. Sourcing this file installs nothing.

CACHE_DIRECTORY="${XDG_CACHE_HOME:-$HOME/.cache}/pacegeist"
SWIFT_CHROOT="$CACHE_DIRECTORY/swift-trixie"
SWIFT_PACKAGES=(swiftlang swiftlang-dev libc6-dev libstdc++-14-dev git tzdata)
KTLINT_VERSION=1.8.0
KTLINT_PREFIX="$CACHE_DIRECTORY/ktlint-$KTLINT_VERSION"
COMPLETION_MARKER=.complete

has_command() {
  command -v "$1" >/dev/null
}

# Usage: install_missing_packages COMMAND=PACKAGE...
install_missing_packages() {
  local entry packages=()
  for entry in "$@"; do
    has_command "${entry%=*}" || packages+=("${entry#*=}")
  done
  if ((${#packages[@]} > 0)); then
    apt-get update
    DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends "${packages[@]}"
  fi
}

# Usage: create_directory_once DIRECTORY FUNCTION
# Runs FUNCTION to create DIRECTORY, after deleting the remains of an interrupted attempt.
create_directory_once() (
  local directory=$1 create_directory=$2
  mkdir -p "$CACHE_DIRECTORY"
  exec {lock_descriptor}>"$directory.lock"
  flock "$lock_descriptor"
  if [[ ! -e $directory/$COMPLETION_MARKER ]]; then
    rm -rf --one-file-system "$directory"
    "$create_directory"
    touch "$directory/$COMPLETION_MARKER"
  fi
)

# Usage: require_toolchain COMMAND DIRECTORY
require_toolchain() {
  if [[ ! -e $2/$COMPLETION_MARKER ]]; then
    echo "$1 is neither on PATH nor in $2. Install it, or run .ci/run." >&2
    exit 1
  fi
}

# Debian 12's Swift predates Observation and swift-format. Debian 13 has Swift 6.
create_swift_chroot() {
  install_missing_packages debootstrap=debootstrap
  # The namespace keeps debootstrap's mounts from outliving an interruption.
  unshare --mount debootstrap --variant=minbase trixie "$SWIFT_CHROOT"
  cp /etc/hosts "$SWIFT_CHROOT/etc/hosts"
  chroot "$SWIFT_CHROOT" apt-get update
  DEBIAN_FRONTEND=noninteractive chroot "$SWIFT_CHROOT" \
    apt-get install --yes --no-install-recommends "${SWIFT_PACKAGES[@]}"
  chroot "$SWIFT_CHROOT" apt-get clean
}

create_ktlint_prefix() {
  if ! has_command micromamba; then
    echo 'Neither ktlint nor micromamba is on PATH. Install one of them.' >&2
    exit 1
  fi
  micromamba create --yes --quiet --prefix "$KTLINT_PREFIX" --channel conda-forge \
    "ktlint=$KTLINT_VERSION" openjdk=21
}

set_up_swift() {
  has_command swift || create_directory_once "$SWIFT_CHROOT" create_swift_chroot
}

set_up_ktlint() {
  has_command ktlint || create_directory_once "$KTLINT_PREFIX" create_ktlint_prefix
}
