package crewimport

import (
	"archive/zip"
	"bytes"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"tentpole/internal/apperror"
)

const commaList = `Name,E-mail,Company,Role,Badge code,Phone,Employee number
Zoë Brandsma,zoe@tapline.example,Tapline Crew,crew,00417,+31 6 5550 0101,0012
"Groot, Anouk de",anouk@quayside.example,Quayside Staff,company_manager,,06 5550 0104,
Inès Müller,,Kade Rigging,crew,20901,,
`

var expectedRecords = []record{
	{name: "Zoë Brandsma", email: "zoe@tapline.example", company: "Tapline Crew", role: "crew", badgeCode: "00417", phone: "+31 6 5550 0101", employeeNumber: "0012"},
	{name: "Groot, Anouk de", email: "anouk@quayside.example", company: "Quayside Staff", role: "company_manager", phone: "06 5550 0104"},
	{name: "Inès Müller", company: "Kade Rigging", role: "crew", badgeCode: "20901"},
}

func convertDelimiter(delimiter string) string {
	return strings.NewReplacer(`"Groot, Anouk de"`, "Groot, Anouk de", ",", delimiter).Replace(commaList)
}

func encodeText(t testing.TB, target encoding.Encoding, text string) []byte {
	t.Helper()
	content, err := target.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return content
}

func createWorkbook(t testing.TB, prepare func(*excelize.File), rows ...[]any) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	for index, cells := range rows {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprint("A", index+1), &cells))
	}
	if prepare != nil {
		prepare(workbook)
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func readRecords(t *testing.T, content []byte) []record {
	t.Helper()
	list, err := ReadFile(content)
	require.NoError(t, err)
	return list.records
}

func TestReadFile_OrdinaryVariantsGiveTheSamePeople(t *testing.T) {
	var sheetRows [][]any
	for line := range strings.Lines(convertDelimiter(";")) {
		var cells []any
		for cell := range strings.SplitSeq(line, ";") {
			cells = append(cells, cell)
		}
		sheetRows = append(sheetRows, cells)
	}
	variants := map[string][]byte{
		"UTF-8 with commas":             []byte(commaList),
		"Windows-1252 with semicolons":  encodeText(t, charmap.Windows1252, strings.ReplaceAll(convertDelimiter(";"), "\n", "\r\n")),
		"UTF-16 with tabs":              encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), convertDelimiter("\t")),
		"carriage returns":              []byte(strings.ReplaceAll(commaList, "\n", "\r")),
		"separator hint and blank rows": []byte("sep=;\n" + strings.ReplaceAll(convertDelimiter(";"), "\n", "\n;;;;;;\n")),
		"decomposed accents":            []byte(strings.ReplaceAll(commaList, "ë", "e\u0308")),
		"Excel":                         createWorkbook(t, nil, sheetRows...),
		"BOM, title, other headings, reordered and extra columns": []byte("\uFEFFCrew list, week 27;;\n;;\n" +
			"Badge;Shirt; NAME ;role;email;COMPANY;Employee no.;Mobile\n" +
			"'00417;M;Zoë  Brandsma ;Crew;ZOE@TAPLINE.EXAMPLE;Tapline Crew;0012;+31 6 5550 0101\n" +
			";S;Groot, Anouk de;Company Manager;anouk@quayside.example;Quayside Staff;-;06 5550 0104\n" +
			"20901.0;L;Inès\u00A0Müller;Crew;n/a;Kade Rigging\n"),
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			records := readRecords(t, content)

			for index := range records {
				records[index].rowNumber = 0
			}
			assert.Equal(t, expectedRecords, records)
		})
	}
}

func TestReadFile_FirstAccentOnRow200IsIntact(t *testing.T) {
	firstNames := strings.Fields("Daan Femke Bram Lotte Ruben Sanne Teun")
	lastNames := []string{"Mulder", "de Vries", "van den Berg", "Jansen", "Bakker", "Visser", "van der Meer", "Smit"}
	var text strings.Builder
	text.WriteString("Name,E-mail\n")
	for index := range 198 {
		firstName := firstNames[index%len(firstNames)]
		fmt.Fprintf(&text, "%s %s,%s%d@example.org\n", firstName, lastNames[index%len(lastNames)], firstName, index)
	}
	text.WriteString("Łukasz Wróbel,lukasz@example.org\n")

	last := readRecords(t, []byte(text.String()))[198]

	assert.Equal(t, record{rowNumber: 200, name: "Łukasz Wróbel", email: "lukasz@example.org"}, last)
}

func TestReadFile_RepetitiveUTF8WithFewAccentsIsIntact(t *testing.T) {
	for _, name := range []string{"Łukasz Wróbel", "Zoë Brandsma", "Ömer Kaya", "Hans Weiß"} {
		records := readRecords(t, []byte("Name\n"+strings.Repeat("Daan Mulder\n", 198)+name+"\n"))

		assert.Equal(t, name, records[198].name)
	}
}

func TestReadFile_RecognizedWindows1250IsIntact(t *testing.T) {
	content := encodeText(t, charmap.Windows1250, "Name;E-mail\r\nŁukasz Wiśniewski;lukasz@example.org\r\n")

	assert.Equal(t, "Łukasz Wiśniewski", readRecords(t, content)[0].name)
}

func TestReadFile_Windows1250TakenForWindows1252IsRefusedWithAdvice(t *testing.T) {
	content := encodeText(t, charmap.Windows1250, strings.NewReplacer("Zoë Brandsma", "Łukasz Wiśniewski", "è", "e").Replace(commaList))

	_, err := ReadFile(content)

	assert.ErrorContains(t, err, "row 2 can't be read, because the file's text encoding is unclear."+saveAsAdvice)
}

func TestReadFile_SkipsRowsThatFillOnlyIgnoredColumns(t *testing.T) {
	assert.Len(t, readRecords(t, []byte("No.,Name\n1,Sem de Boer\n2,\n")), 1)
}

func TestReadFile_JoinsFirstAndLastName(t *testing.T) {
	records := readRecords(t, []byte("Achternaam;Tussenvoegsel;Voornaam\nBoer;de;Sem\n"))

	assert.Equal(t, "Sem de Boer", records[0].name)
}

func TestReadFile_NumericBadgeCellsAreReadAsExcelShowsThem(t *testing.T) {
	padToFiveDigits := func(workbook *excelize.File) {
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("00000")})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", style))
	}

	records := readRecords(t, createWorkbook(t, padToFiveDigits,
		[]any{"Name", "Badge"}, []any{"Zoë", 417}, []any{"Søren", 10233}, []any{"Inès", 8712345678901}))

	assert.Equal(t, []string{"00417", "10233", "8712345678901"}, []string{records[0].badgeCode, records[1].badgeCode, records[2].badgeCode})
}

func TestReadFile_ReportsSheetsThatItDoesNotRead(t *testing.T) {
	addSheet := func(workbook *excelize.File) { _, _ = workbook.NewSheet("Week 28") }

	list, err := ReadFile(createWorkbook(t, addSheet, []any{"Name"}, []any{"Zoë"}))

	require.NoError(t, err)
	assert.Equal(t, []string{"Week 28"}, list.ignoredSheets)
}

func TestReadFile_FilledTemplateIsRead(t *testing.T) {
	template, err := CreateTemplate()
	require.NoError(t, err)
	workbook, err := excelize.OpenReader(template)
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Crew", "A2", &[]string{"Inès Müller", "", "Kade Rigging", "Crew", "20901"}))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	assert.Equal(t, "20901", readRecords(t, content.Bytes())[0].badgeCode)
}

func TestReadFile_FaultyRowNamesItsField(t *testing.T) {
	fieldByRow := map[string]string{
		",zoe@example.org,Tapline":         fieldName,
		"?ukasz,,Tapline":                  fieldName,
		"-----,,Tapline":                   fieldName,
		"Total,,,,3":                       fieldName,
		"Groot, Anouk,,Tapline,crew,00417": fieldName,
		"Zoë,zoe@example,Tapline":          fieldEmail,
		"Zoë,,Tapline,Bartender":           fieldRole,
		"Zoë,,Tapline,crew,8.71235E+12":    fieldBadgeCode,
		"Night crew":                       fieldCompany,
		"Zoë,," + strings.Repeat("x", 201): fieldCompany,
	}
	for row, expectedField := range fieldByRow {
		records := readRecords(t, []byte("Name,E-mail,Company,Role,Badge\nInès Müller,,Kade Rigging\n"+row))

		require.NotNil(t, records[1].fault, row)
		assert.Equal(t, expectedField, records[1].fault.field, row)
	}
}

// createArchiveHeader returns an archive that declares one part of byteCount bytes.
func createArchiveHeader(t *testing.T, partName string, byteCount uint64) string {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: partName, UncompressedSize64: byteCount})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestReadFile_UnreadableFileNamesTheCause(t *testing.T) {
	repeatedTextRows := slices.Repeat([][]any{{strings.Repeat("x", 32_000)}}, 350)
	contentByCause := map[string]string{
		"is empty":                       "",
		"no people below":                "Name,E-mail\n",
		"No row with column headings":    "Zoe,zoe@example.org\n",
		"mean the same":                  "Name,Badge,Badge code\nZoe,1,2\n",
		"Row 2 has a misplaced":          "Name,Note\nZoe,\"late\nSem,\n",
		"old or password-protected":      "\xD0\xCF\x11\xE0\xA1\xB1",
		"damaged":                        "PK\x03\x04truncated",
		"isn't a CSV or Excel list":      "\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR",
		"limit of 10 MB":                 strings.Repeat("x", MaxFileBytes+1),
		"limit of 100 MB":                createArchiveHeader(t, "xl/worksheets/sheet1.xml", maxUnzippedBytes+1),
		"limit of 20 MB":                 createArchiveHeader(t, "xl/styles.xml", maxInMemoryBytes+1),
		"limit of 200 columns":           "Name\nZoe" + strings.Repeat(",", maxColumnCount) + "x",
		"limit of 256 KB":                "Name\nZoe" + strings.Repeat(",", 2*maxRowBytes),
		"limit of 11 million characters": string(createWorkbook(t, nil, append([][]any{{"Name"}}, repeatedTextRows...)...)),
		"limit of 50,000 rows":           "Name\n" + strings.Repeat("Zoe\n", maxRowCount+1),
	}
	for cause, content := range contentByCause {
		_, err := ReadFile([]byte(content))

		assert.ErrorContains(t, err, cause)
	}
}

// FuzzReadFile checks that any content is either refused with a message or planned row by row.
func FuzzReadFile(f *testing.F) {
	f.Add([]byte(commaList))
	f.Add(encodeText(f, charmap.Windows1252, convertDelimiter(";")))
	f.Add(encodeText(f, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), convertDelimiter("\t")))
	f.Add(createWorkbook(f, nil, []any{"Name", "Badge"}, []any{"Zoë", 417}))
	f.Fuzz(func(t *testing.T, content []byte) {
		list, err := ReadFile(content)
		if err != nil {
			require.IsType(t, &apperror.Error{}, err)
			return
		}
		planned := newPlan(list, newDirectory(nil, nil, nil), uuid.Nil)
		require.Len(t, planned.rows, len(list.records))
		for _, write := range planned.writes {
			require.NotEmpty(t, write.next.DisplayName)
			require.NotContains(t, write.next.DisplayName, "\x00")
		}
	})
}
