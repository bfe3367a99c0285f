import { drawForm } from './draw-form';
import { edited } from './fill';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

const relation = ([kind, target]) => `<Relationship Id="${kind}" Type="${RELATION}/${kind}" Target="${target}"/>`;
const relations = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets).map(relation).join('')}</Relationships>`;
const contentType = ([path, type]) =>
  `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.${type}"/>`;
const edge = (name, column, row) =>
  `<${name}><col>${column}</col><colOff>0</colOff><row>${row}</row><rowOff>0</rowOff></${name}>`;

const { file } = drawForm(`
  @ Masraf Formu
  |Proje|_
  H|Tarih|Firma|Tutar|KDV|Matrah|Pay
  3|~d||~m|~m|=C{r}-D{r}|=IFERROR(Gider[[#This Row],[Tutar]]/$C$6,0)
  B|Toplam||=SUBTOTAL(109,Gider[Tutar])|=SUM({D})|=SUM({E})
  |İmza|<|=GenelToplam
  @ İcmal
  |='Masraf Formu'!C6|=SUMIF('Masraf Formu'!B3:B5,"Satıcı*",'Masraf Formu'!C3:C5)
  @ Talimat
  |Fişleri ekleyin.|=1+1
`);

/** A form with lines in rows 3 to 5, and with one of everything that must move or stretch when rows are added. */
export const FURNISHED_FORM = edited(file, {
  '[Content_Types].xml': (xml) => {
    const types = Object.entries({
      'tables/table1.xml': 'spreadsheetml.table+xml',
      'comments1.xml': 'spreadsheetml.comments+xml',
      'calcChain.xml': 'spreadsheetml.calcChain+xml',
      'drawings/drawing1.xml': 'drawing+xml',
      'drawings/notes.vml': 'vmlDrawing',
      'charts/chart1.xml': 'drawingml.chart+xml',
    });
    return xml.replace('</Types>', `${types.map(contentType).join('')}</Types>`);
  },
  'xl/workbook.xml': (xml) =>
    xml.replace(
      '</workbook>',
      () => `<definedNames><definedName name="_xlnm.Print_Area" localSheetId="0">'Masraf Formu'!$A$1:$F$20</definedName>
        <definedName name="GenelToplam">'Masraf Formu'!$C$6</definedName></definedNames></workbook>`,
    ),
  'xl/_rels/workbook.xml.rels': (xml) => xml.replace('</Rel', `${relation(['calcChain', 'calcChain.xml'])}</Rel`),
  'xl/calcChain.xml': `<calcChain ${MAIN}><c r="C6" i="1"/></calcChain>`,
  'xl/worksheets/sheet1.xml': (xml) =>
    xml
      .replace('<worksheet', `<worksheet xmlns:r="${RELATION}"`)
      .replace('<f>C3-D3</f>', '<f t="shared" ref="E3:E5" si="0">C3-D3</f>')
      .replace(/<f>C\d-D\d<\/f>/g, '<f t="shared" si="0"/>')
      .replace(' fitToHeight="0"', '')
      .replace(
        '<printOptions',
        () => `<conditionalFormatting sqref="C3:C5"><cfRule type="expression" priority="1"><formula>C3&gt;$C$6/2</formula></cfRule></conditionalFormatting>
          <dataValidations count="1"><dataValidation type="date" sqref="A3:A5 A7"><formula1>1</formula1><formula2>99999</formula2></dataValidation></dataValidations>
          <printOptions`,
      )
      .replace(
        '</worksheet>',
        `<rowBreaks count="1" manualBreakCount="1"><brk id="7" max="16383" man="1"/></rowBreaks><drawing r:id="drawing"/>
          <legacyDrawing r:id="vmlDrawing"/><tableParts count="1"><tablePart r:id="table"/></tableParts></worksheet>`,
      ),
  'xl/worksheets/_rels/sheet1.xml.rels': relations({
    table: '../tables/table1.xml',
    comments: '../comments1.xml',
    drawing: '../drawings/drawing1.xml',
    vmlDrawing: '../drawings/notes.vml',
  }),
  'xl/tables/table1.xml': `<table ${MAIN} id="1" name="Gider" displayName="Gider" ref="A2:F6" insertRow="1" totalsRowCount="1"><autoFilter ref="A2:F5"/>
    <tableColumns count="6">${['Tarih', 'Firma', 'Tutar', 'KDV', 'Matrah', 'Pay'].map((name, id) => `<tableColumn id="${id + 1}" name="${name}"/>`).join('')}</tableColumns></table>`,
  'xl/comments1.xml': `<comments ${MAIN}><authors><author/></authors><commentList><comment ref="A7" authorId="0"><text><t>Islak imza</t></text></comment></commentList></comments>`,
  'xl/drawings/notes.vml': `<xml xmlns:v="urn:schemas-microsoft-com:vml" xmlns:x="urn:schemas-microsoft-com:office:excel"><v:shape>
    <x:ClientData ObjectType="Note"><x:Anchor>1, 15, 5, 2, 3, 15, 9, 4</x:Anchor><x:Row>6</x:Row><x:Column>0</x:Column></x:ClientData></v:shape></xml>`,
  'xl/drawings/drawing1.xml': `<wsDr xmlns="${SCHEMAS}/drawingml/2006/spreadsheetDrawing"><twoCellAnchor>${edge('from', 0, 8)}${edge('to', 4, 18)}
    <graphicFrame><nvGraphicFramePr><cNvPr id="2" name="Grafik"/><cNvGraphicFramePr/></nvGraphicFramePr><xfrm/>
    <graphic xmlns="${SCHEMAS}/drawingml/2006/main"><graphicData uri="${SCHEMAS}/drawingml/2006/chart">
    <chart xmlns="${SCHEMAS}/drawingml/2006/chart" xmlns:r="${RELATION}" r:id="chart"/></graphicData></graphic></graphicFrame><clientData/></twoCellAnchor></wsDr>`,
  'xl/drawings/_rels/drawing1.xml.rels': relations({ chart: '../charts/chart1.xml' }),
  'xl/charts/chart1.xml': `<chartSpace xmlns="${SCHEMAS}/drawingml/2006/chart"><chart><plotArea><pieChart><ser><idx val="0"/><order val="0"/>
    <val><numRef><f>'Masraf Formu'!$C$3:$C$5</f><numCache><ptCount val="3"/></numCache></numRef></val></ser></pieChart></plotArea></chart></chartSpace>`,
});
