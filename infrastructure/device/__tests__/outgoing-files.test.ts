import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { outgoingFiles } from "../outgoing-files";
import { sharePdf } from "../share-pdf";

const phone = vi.hoisted(() => ({}));

// expo-file-system's rules, on real files.
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(parent, name) {
      this.uri = name ? join(parent.uri, name) : parent;
    }
    get exists() {
      return fs.existsSync(this.uri);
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
    move = async (to) => fs.renameSync(this.uri, to.uri);
    create({ intermediates }) {
      if (intermediates) fs.mkdirSync(dirname(this.uri), { recursive: true });
      fs.writeFileSync(this.uri, "", { flag: "wx" });
    }
    open() {
      if (phone.failing === "open") throw new Error("Too many open files");
      const descriptor = fs.openSync(this.uri, "r+");
      phone.handles++;
      return {
        writeBytes(bytes) {
          if (phone.failing === "write") throw new Error("No space left on device");
          fs.writeSync(descriptor, bytes);
        },
        close() {
          fs.closeSync(descriptor);
          phone.handles--;
        },
      };
    }
  }
  return { File, Directory, Paths: phone };
});

vi.mock("expo-print", () => ({
  async printToFileAsync({ html }) {
    const uri = join(phone.cache.uri, "3f2a.pdf");
    fs.writeFileSync(uri, html);
    return { uri };
  },
}));

// Android's: one share at a time, resolved when the sheet closes.
vi.mock("expo-sharing", () => ({
  async shareAsync(uri, options) {
    if (phone.sheetOpen) throw new Error("Another share request is being processed now.");
    phone.shared.push({ uri, options, handles: phone.handles });
    phone.sheetOpen = true;
    await phone.sheetCloses;
    phone.sheetOpen = false;
  },
}));

const onDisk = () =>
  fs
    .readdirSync(phone.cache.uri, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);

function exported(text, name = "sessions.csv") {
  const file = outgoingFiles.create(name, "text/csv");
  file.append(text);
  return file;
}

beforeEach(() => {
  const cache = { uri: fs.mkdtempSync(join(tmpdir(), "cache-")) };
  Object.assign(phone, { cache, handles: 0, shared: [], failing: null, sheetCloses: null });
});
afterEach(() => fs.rmSync(phone.cache.uri, { recursive: true }));

it("shares every page as UTF-8 in a closed file, with its type and anchor", async () => {
  const file = exported("\uFEFFgun,µA\n");
  file.append("喷枪 🔧,22\n");
  await file.share({ x: 10, y: 20 });
  const [{ uri, options, handles }] = phone.shared;
  expect(fs.readFileSync(uri, "utf8")).toBe("\uFEFFgun,µA\n喷枪 🔧,22\n");
  expect([basename(uri), handles]).toEqual(["sessions.csv", 0]);
  expect(options).toEqual({
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
    anchor: { x: 10, y: 20 },
  });
});

it("leaves an earlier export of the same name for the app that is reading it", async () => {
  await exported("first").share();
  await exported("second").share();
  expect(phone.shared.map(({ uri }) => fs.readFileSync(uri, "utf8"))).toEqual(["first", "second"]);
});

it("keeps slashes in a name from making folders", () => {
  exported("a", "../Line 1/2.csv");
  expect(onDisk()).toEqual(["..-Line 1-2.csv"]);
});

it("leaves nothing after a discard, which may be repeated", async () => {
  const file = exported("half");
  file.discard();
  file.discard();
  expect([onDisk(), phone.handles]).toEqual([[], 0]);
  await expect(file.share()).rejects.toThrow("closed");
});

it.each([
  ["open", "Too many open files"],
  ["write", "No space left"],
])("reports a failed %s and leaves no partial file", (step, message) => {
  phone.failing = step;
  expect(() => exported("row")).toThrow(message);
  expect([onDisk(), phone.handles]).toEqual([[], 0]);
});

it("reports a share that is refused while another is open, and removes only its own file", async () => {
  let closeSheet = null;
  phone.sheetCloses = new Promise((resolve) => {
    closeSheet = resolve;
  });
  const first = exported("a", "first.csv").share();
  await expect(exported("b", "second.csv").share()).rejects.toThrow("Another share");
  closeSheet();
  await first;
  expect(onDisk()).toEqual(["first.csv"]);
});

it("removes earlier exports and nothing else, also when there are none", async () => {
  fs.writeFileSync(join(phone.cache.uri, "font.ttf"), "");
  outgoingFiles.removeAll();
  await exported("a").share();
  outgoingFiles.removeAll();
  expect(onDisk()).toEqual(["font.ttf"]);
});

it("shares a PDF under its own name, and removes it with the exports", async () => {
  await sharePdf("record.pdf", "<p>Gates</p>");
  const [{ uri, options }] = phone.shared;
  expect([basename(uri), options.mimeType]).toEqual(["record.pdf", "application/pdf"]);
  expect(fs.readFileSync(uri, "utf8")).toBe("<p>Gates</p>");
  outgoingFiles.removeAll();
  expect(onDisk()).toEqual([]);
});
