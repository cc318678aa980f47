# Not run yet: neither native project has ever been compiled. Both builds are unsigned.
name: Phones
on: [workflow_dispatch, pull_request]
permissions:
  contents: read
jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: {node-version: 'lts/*', cache: npm}
      - uses: actions/setup-java@v4
        with: {distribution: temurin, java-version: 17, cache: gradle}
      - run: npm ci --ignore-scripts
      - run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: app/android
      - uses: actions/upload-artifact@v4
        with: {name: android, path: app/android/app/build/outputs/apk/release}

  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with: {node-version: 'lts/*', cache: npm}
      - uses: ruby/setup-ruby@v1
        with: {ruby-version: '3.3', bundler-cache: true, working-directory: app}
      - run: npm ci --ignore-scripts
      - run: bundle exec pod install
        working-directory: app/ios
      - run: >-
          xcodebuild build -workspace Exchange.xcworkspace -scheme Exchange
          -configuration Release -destination 'generic/platform=iOS'
          CODE_SIGNING_ALLOWED=NO
        working-directory: app/ios
