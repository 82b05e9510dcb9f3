version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    commit-message:
      prefix: build
      include: scope
    groups:
      security:
        applies-to: security-updates
        patterns: ['*']
      routine:
        update-types: [minor, patch]
    ignore:
      # A new minor version cannot open the old one's files, so it is a release of its own.
      - dependency-name: '@electric-sql/pglite'
        update-types: [version-update:semver-major, version-update:semver-minor]
      # These move together, with the Expo SDK.
      - dependency-name: '*expo*'
        update-types: [version-update:semver-major]
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-test-renderer
      - dependency-name: react-native
      - dependency-name: '@react-native*'
      - dependency-name: '@shopify/flash-list'
      - dependency-name: react-native-gesture-handler
      - dependency-name: react-native-reanimated
      - dependency-name: react-native-safe-area-context
      - dependency-name: react-native-screens
      - dependency-name: react-native-svg
      - dependency-name: react-native-worklets

  - package-ecosystem: github-actions
    directory: /
    schedule:
      interval: monthly
    commit-message:
      prefix: ci
    groups:
      actions:
        patterns: ['*']
