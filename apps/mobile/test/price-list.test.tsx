import { api, limits } from "@larder/contract";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { fileForm } from "../../../e2e/support/server";
import { cast, openApp, press } from "./app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

/** The picker's next answer is this file, which the system's uploader then sends to the real server. */
function pickerGives(content: string, size = content.length) {
  const assets = [{ uri: "file:///cache/3f2a.csv", name: "spring.csv", mimeType: "text/comma-separated-values", size }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  jest.mocked(File).mockImplementation(() => ({
    async upload(url, { headers }) {
      const answer = await fetch(url, { method: "POST", headers, body: fileForm(Buffer.from(content), "3f2a.csv") });
      return { status: answer.status, body: await answer.text() };
    },
  }));
}

test("a picked file is previewed under its own name and imported; an oversized one is never sent", async () => {
  const dairy = await cast.supplier();
  await openApp(dairy, "/price-list");
  pickerGives("Name;Price", limits.priceListBytes + 1);
  await press("Choose file");
  await screen.findByText(/can be at most 10 MB/);
  expect(File).not.toHaveBeenCalled();

  pickerGives("Nome;Formato;Prezzo\nTaleggio;2 kg;24,50\nFontina;1 kg;");
  await press("Choose file");
  await screen.findByText("This row has no price.");
  expect(screen.getByText("spring.csv")).toBeTruthy();
  await press("Import 1 change");
  await screen.findByText("Price list imported");
  expect(await dairy.all(api.listProducts)).toMatchObject([{ name: "Taleggio", packSize: 2, priceCents: 2450 }]);
});

test("staff are told that it is not for them", async () => {
  await openApp(await cast.colleague(await cast.supplier(), "staff"), "/price-list");
  await screen.findByText("Not for your role");
  expect(screen.queryByRole("button", { name: "Choose file" })).toBeNull();
});
