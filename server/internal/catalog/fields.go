package catalog

import (
	"reflect"
	"strconv"
	"strings"
)

// LocatedExercise points into its item. Path is its dotted field path there.
type LocatedExercise struct {
	*Exercise
	Path string
}

// MediaField is a field that names a file. URL points into its item. Class is "audio" or "image".
type MediaField struct {
	Path  string
	Class string
	URL   *string
}

// ListExercises returns every Exercise in item, at any depth.
func ListExercises(item Item) []LocatedExercise {
	var exercises []LocatedExercise
	visitFields(item, func(next field) {
		if exercise, isExercise := next.value.Addr().Interface().(*Exercise); isExercise {
			exercises = append(exercises, LocatedExercise{exercise, next.path})
		}
	})
	return exercises
}

// ListMediaFields returns the fields with a media tag that are set.
func ListMediaFields(item Item) []MediaField {
	var fields []MediaField
	visitFields(item, func(next field) {
		if class := next.tag.Get("media"); class != "" && !next.value.IsZero() {
			fields = append(fields, MediaField{next.path, class, reflect.Indirect(next.value).Addr().Interface().(*string)})
		}
	})
	return fields
}

// ListTexts returns every string in item.
func ListTexts(item Item) []string {
	var texts []string
	visitFields(item, func(next field) {
		if next.value.Kind() == reflect.String && next.value.Len() > 0 {
			texts = append(texts, next.value.String())
		}
	})
	return texts
}

// FindPartPath returns the path of the object inside item whose id is partID, or "".
func FindPartPath(item Item, partID string) (path string) {
	visitFields(item, func(next field) {
		if parentPath, isID := strings.CutSuffix(next.path, ".id"); isID && path == "" && next.value.String() == partID {
			path = parentPath
		}
	})
	return path
}

// HasExercises reports whether an item of the kind can hold an Exercise.
func (kind *Kind) HasExercises() bool {
	return containsType(reflect.TypeOf(kind.NewItem()), reflect.TypeFor[Exercise](), map[reflect.Type]bool{})
}

func containsType(container, target reflect.Type, isVisited map[reflect.Type]bool) bool {
	if container == target || isVisited[container] {
		return container == target
	}
	isVisited[container] = true
	switch container.Kind() {
	case reflect.Pointer, reflect.Slice:
		return containsType(container.Elem(), target, isVisited)
	case reflect.Struct:
		for structField := range container.Fields() {
			if containsType(structField.Type, target, isVisited) {
				return true
			}
		}
	}
	return false
}

func fillLists(item Item) {
	visitFields(item, func(next field) {
		if next.value.Kind() == reflect.Slice && next.value.IsNil() {
			next.value.Set(reflect.MakeSlice(next.value.Type(), 0, 0))
		}
	})
}

// field is an addressable value inside an item. path uses the JSON names, as Problem.Field does.
type field struct {
	path  string
	tag   reflect.StructTag
	value reflect.Value
}

// visitFields calls visit with item and with each struct field, list element and pointer target in it.
func visitFields(item Item, visit func(next field)) {
	field{value: reflect.ValueOf(item).Elem()}.visitAll(visit)
}

func (parent field) visitAll(visit func(next field)) {
	visit(parent)
	switch value := parent.value; value.Kind() {
	case reflect.Pointer:
		if !value.IsNil() {
			field{path: parent.path, value: value.Elem()}.visitAll(visit)
		}
	case reflect.Slice:
		for index := range value.Len() {
			field{path: joinPath(parent.path, strconv.Itoa(index)), value: value.Index(index)}.visitAll(visit)
		}
	case reflect.Struct:
		for structField, fieldValue := range value.Fields() {
			// An embedded struct has no JSON name, so its fields continue the parent's path.
			if name, _, _ := strings.Cut(structField.Tag.Get("json"), ","); structField.IsExported() {
				field{path: joinPath(parent.path, name), tag: structField.Tag, value: fieldValue}.visitAll(visit)
			}
		}
	}
}

func joinPath(parentPath, name string) string {
	if parentPath == "" || name == "" {
		return parentPath + name
	}
	return parentPath + "." + name
}
