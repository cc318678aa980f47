# Not run yet: this repository has never been on GitHub's runners.
name: Test
on: [push, pull_request]
permissions:
  contents: read
jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 30
    strategy:
      matrix:
        node: ['20', 'lts/*']
    steps:
      - uses: actions/checkout@v4
        # The upgrade tests run the released commit.
        with: {fetch-depth: 0}
      - uses: actions/setup-node@v4
        with: {node-version: '${{ matrix.node }}', cache: npm}
      - run: .ci/run
