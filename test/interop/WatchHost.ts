import { execFileSync, spawn } from 'node:child_process';
import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { StringDecoder } from 'node:string_decoder';

const READ_BUFFER_BYTES = 65_536;

/** Returns the two ends of a blocking pipe. Those that spawn creates cannot be read synchronously. */
function openPipe() {
  const directory = mkdtempSync(path.join(tmpdir(), 'watch-host-'));
  const pipePath = path.join(directory, 'pipe');
  execFileSync('mkfifo', [pipePath]);
  // Opening one end blocks until the other is open, unless this descriptor holds both.
  const duplexFd = openSync(pipePath, 'r+');
  const pipe = { readFd: openSync(pipePath, 'r'), writeFd: openSync(pipePath, 'w') };
  closeSync(duplexFd);
  rmSync(directory, { recursive: true });
  return pipe;
}

/** The process of targets/watchHost. Its calls are synchronous, so a ManualClock can drive it. */
export class WatchHost {
  buffer = Buffer.alloc(READ_BUFFER_BYTES);
  decoder = new StringDecoder();

  constructor() {
    const input = openPipe();
    const output = openPipe();
    spawn(path.join(__dirname, '../../.ci/swift'), [process.env.WATCH_HOST_PATH], {
      stdio: [input.readFd, output.writeFd, 'inherit'],
      env: { ...process.env, SWIFT_DETERMINISTIC_HASHING: '1' },
    });
    closeSync(input.readFd);
    closeSync(output.writeFd);
    this.requestFd = input.writeFd;
    this.responseFd = output.readFd;
  }

  sendRequest(request) {
    writeFileSync(this.requestFd, `${JSON.stringify(request)}\n`);
    let response = '';
    while (!response.endsWith('\n')) {
      const byteCount = readSync(this.responseFd, this.buffer);
      if (byteCount === 0) throw new Error(`The host exited during ${JSON.stringify(request)}`);
      response += this.decoder.write(this.buffer.subarray(0, byteCount));
    }
    return JSON.parse(response);
  }

  /** The process exits at the end of its input. */
  closePipes() {
    closeSync(this.requestFd);
    closeSync(this.responseFd);
  }
}
