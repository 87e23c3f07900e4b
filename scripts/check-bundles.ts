import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type PhonePlatform = 'android' | 'ios';

interface ReleaseBundle {
  bytecodePath: string;
  bytecodeBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Partial<Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>>;
}

const MAX_ANDROID_BYTES = 7_500_000;

/** Measures the output of "npm run build". */
function readReleaseBundle(platform: PhonePlatform): ReleaseBundle {
  const metadata: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  const files = metadata.fileMetadata[platform];
  if (!files) throw new Error(`dist has no ${platform} bundle. Run "npm run build" first.`);

  const bytecodePath = path.join('dist', files.bundle);
  return {
    bytecodePath,
    bytecodeBytes: statSync(bytecodePath).size,
    assetBytes: files.assets.reduce((sum, asset) => sum + statSync(path.join('dist', asset.path)).size, 0),
  };
}

// The source builds these names at run time, so they occur as literals only in NativeWind's compiled styles.
const COMPILED_STYLE_MARKERS = ['--color-cardInset', '--color-tabIndicator', '--color-dangerFill'];

function checkBundle(platform: PhonePlatform): void {
  const { bytecodePath, bytecodeBytes, assetBytes } = readReleaseBundle(platform);
  assert.match(
    bytecodePath,
    /\.hbc$/,
    `${platform} bundle must be Hermes bytecode, received ${bytecodePath}`,
  );

  const bytecode = readFileSync(bytecodePath);
  const missingMarkers = COMPILED_STYLE_MARKERS.filter((marker) => !bytecode.includes(marker));
  assert.deepEqual(missingMarkers, [], `${platform} bundle lacks the compiled styles for ${missingMarkers}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  assert.ok(
    sources.includes('/src/register-app.tsx'),
    `${platform} source map must list paths relative to the project root`,
  );
  const developmentSources = sources.filter((source) =>
    /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/.test(source),
  );
  assert.deepEqual(developmentSources, [], `${platform} bundle contains ${developmentSources}`);

  const totalBytes = bytecodeBytes + assetBytes;
  if (platform === 'android') {
    assert.ok(
      totalBytes <= MAX_ANDROID_BYTES,
      `Android bytecode plus assets must be at most ${MAX_ANDROID_BYTES} bytes, received ${totalBytes}`,
    );
  }
  console.log(
    `${platform}: ${bytecodeBytes} bytes of bytecode + ${assetBytes} bytes of assets = ${totalBytes}`,
  );
}

checkBundle('android');
checkBundle('ios');
