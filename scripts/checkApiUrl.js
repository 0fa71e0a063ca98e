// Gradle and Xcode run this before a release build, with the API address.
const address = process.argv[2] ?? '';

// No credentials, query or fragment: the address ships in the app, and paths are added to it.
const PLAIN_HTTPS = /^https:\/\/[\w.-]+(:\d+)?(\/[\w./~-]*)?$/;

if (!PLAIN_HTTPS.test(address)) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(
    'error: A release build needs LOTLIGHT_API_URL set to a plain https address, such as https://lotlight.example.com. See docs/release.md.',
  );
  process.exit(1);
}
