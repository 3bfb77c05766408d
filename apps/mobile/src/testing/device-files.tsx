// Stands in for a phone's file system, pickers and share sheet: real files in a temporary folder, and real HTTP.
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const { join, dirname, basename } = jest.requireActual('node:path');
  const root = join(jest.requireActual('node:os').tmpdir(), `desk-phone-${process.pid}`);

  class Entry {
    constructor(...parts) {
      this.uri = join(...parts.map((part) => part.uri ?? part));
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    get name() {
      return basename(this.uri);
    }
    delete() {
      fs.rmSync(this.uri, { recursive: true });
    }
  }
  class Directory extends Entry {
    create({ intermediates }) {
      fs.mkdirSync(this.uri, { recursive: intermediates });
    }
  }
  class File extends Entry {
    static async downloadFileAsync(url, destination, { headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Unable to download a file: response has status ${response.status}`);
      fs.writeFileSync(destination.uri, Buffer.from(await response.arrayBuffer()));
      return destination;
    }
    get size() {
      return fs.statSync(this.uri).size;
    }
    get parentDirectory() {
      return new Directory(dirname(this.uri));
    }
    async move({ uri }) {
      fs.renameSync(this.uri, uri);
      this.uri = uri;
    }
    async upload(url, { httpMethod: method, headers }) {
      const response = await fetch(url, { method, headers, body: fs.readFileSync(this.uri) });
      return { status: response.status, body: await response.text() };
    }
  }
  return {
    File,
    Directory,
    Paths: { document: new Directory(root, 'document'), cache: new Directory(root, 'cache') },
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));
